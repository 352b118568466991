import { useTranslation } from 'react-i18next';

import RequestCard from '../../components/applications/RequestCard';
import ResubmitAction from '../../components/applications/ResubmitAction';
import DocumentChecklist from '../../components/documents/DocumentChecklist';
import FallbackScreen from '../../components/FallbackScreen';
import { VEHICLE_ICONS } from '../../components/iconNames';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import SectionLabel from '../../components/SectionLabel';
import { useApplicationQuery } from '../../hooks/useApplications';
import { formatRoute, joinDetails } from '../../utils/formatting';
import { formatVehicleSummary } from '../../utils/vehicles';

/** Where the operator corrects what a reviewer asked for. */
export default function CorrectionsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { applicationId } = route.params;
  const applicationQuery = useApplicationQuery(applicationId);
  const application = applicationQuery.data;
  if (!application) return <FallbackScreen title={t('corrections.title')} query={applicationQuery} />;

  const footer = (
    <ResubmitAction
      applicationId={applicationId}
      onResubmitted={() => navigation.popTo('ApplicationDetail', { applicationId })}
    />
  );

  return (
    <Screen title={t('corrections.title')} footer={footer} onBack={() => navigation.goBack()}>
      <RequestCard title={t('application.requestTitle')} text={application.infoRequest} />
      <RowGroup>
        <ListRow
          hasChevron
          leading={<IconTile icon={VEHICLE_ICONS[application.vehicle.type]} />}
          title={t('corrections.vehicle')}
          subtitle={joinDetails(application.vehicle.registration, formatVehicleSummary(application.vehicle, t))}
          onPress={() => navigation.navigate('VehicleForm', { vehicleId: application.vehicleId })}
        />
        {application.kind !== 'renewal' && (
          <ListRow
            hasChevron
            leading={<IconTile icon="trail-sign-outline" />}
            title={t('corrections.route')}
            subtitle={formatRoute(application, t)}
            onPress={() => navigation.navigate('RouteCorrection', { applicationId })}
          />
        )}
      </RowGroup>
      <SectionLabel title={t('documents.title')} />
      <DocumentChecklist isInitiallyExpanded application={application} />
    </Screen>
  );
}
