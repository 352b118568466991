import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import DialCodeButton from '../form/DialCodeButton';
import FormTextField from '../form/FormTextField';
import SectionLabel from '../SectionLabel';

export default function ProfileFields({ form }) {
  const { t } = useTranslation();
  const { field: phoneCountryField } = useController({ control: form.control, name: 'phoneCountry' });

  function getFieldProps(name) {
    return { form, name, label: t(`profile.${name}`), requiredMessage: t(`profile.required.${name}`) };
  }

  return (
    <>
      <SectionLabel title={t('profile.personSection')} />
      <FormTextField {...getFieldProps('legalName')} nextName="idNumber" autoCapitalize="words" autoComplete="name" />
      <FormTextField {...getFieldProps('idNumber')} nextName="phone" autoCapitalize="characters" autoComplete="off" />
      <FormTextField
        {...getFieldProps('phone')}
        nextName="businessName"
        prefix={<DialCodeButton country={phoneCountryField.value} onChange={phoneCountryField.onChange} />}
        placeholder={t('profile.phonePlaceholder')}
        inputMode="tel"
        autoComplete="tel"
      />
      <SectionLabel title={t('profile.businessSection')} />
      <FormTextField {...getFieldProps('businessName')} nextName="regNumber" autoCapitalize="words" />
      <FormTextField
        {...getFieldProps('regNumber')}
        nextName="taxNumber"
        hint={t('profile.regNumberHint')}
        autoCapitalize="characters"
      />
      <FormTextField form={form} name="taxNumber" label={t('profile.taxNumber')} inputMode="numeric" />
    </>
  );
}
