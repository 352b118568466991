import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import FlashMessage from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';

import FlashMessageCard from '../components/FlashMessageCard';
import { useSession } from '../context/SessionContext';
import { useExternalTargets } from '../hooks/useExternalTargets';
import AccountLoadingScreen from '../screens/auth/AccountLoadingScreen';
import SavedPermitsScreen from '../screens/auth/SavedPermitsScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import ApplicationDetailScreen from '../screens/operator/ApplicationDetailScreen';
import ApplicationListScreen from '../screens/operator/ApplicationListScreen';
import CorrectionsScreen from '../screens/operator/CorrectionsScreen';
import PastPermitsScreen from '../screens/operator/PastPermitsScreen';
import PaymentScreen from '../screens/operator/PaymentScreen';
import PermitDisplayScreen from '../screens/operator/PermitDisplayScreen';
import ProfileFormScreen from '../screens/operator/ProfileFormScreen';
import RouteCorrectionScreen from '../screens/operator/RouteCorrectionScreen';
import VehicleFormScreen from '../screens/operator/VehicleFormScreen';
import WizardScreen from '../screens/operator/wizard/WizardScreen';
import ReviewScreen from '../screens/reviewer/ReviewScreen';
import DocumentViewerScreen from '../screens/shared/DocumentViewerScreen';
import NotificationSettingsScreen from '../screens/shared/NotificationSettingsScreen';
import { getTargetRoute } from '../utils/targets';
import { navigationTheme } from './navigationTheme';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

// An alert for another record then opens a new screen, instead of changing the params of one that holds typed text.
const getApplicationId = ({ params }) => params.applicationId;
const getPermitId = ({ params }) => params.permitId;

function ExternalTargetListener({ role }) {
  const navigation = useNavigation();
  // Without `pop`, a record that is open lower in the stack would move to the top, which a native stack cannot do.
  useExternalTargets((target) => navigation.navigate(...getTargetRoute(target, role), { pop: true }));
  return null;
}

export default function RootNavigator() {
  const { t } = useTranslation();
  const { isSignedIn, user, hasSavedPermits } = useSession();
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);
  const needsProfile = user?.role === 'operator' && !user.profile;
  const role = user && !needsProfile ? user.role : null;

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ formatter: () => t('appName') }}
      onReady={() => setIsReady(true)}
    >
      <StatusBar style="dark" />
      <Stack.Navigator screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}>
        {!isSignedIn && <Stack.Screen name="SignIn" component={SignInScreen} />}
        {isSignedIn && !user && <Stack.Screen name="AccountLoading" component={AccountLoadingScreen} />}
        {hasSavedPermits && <Stack.Screen name="SavedPermits" component={SavedPermitsScreen} />}
        {needsProfile && <Stack.Screen name="ProfileSetup" component={ProfileFormScreen} />}
        {role && (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
            <Stack.Screen name="DocumentViewer" component={DocumentViewerScreen} />
          </Stack.Group>
        )}
        {role === 'operator' && (
          <Stack.Group>
            <Stack.Screen name="Wizard" component={WizardScreen} options={{ gestureEnabled: false }} />
            <Stack.Screen name="Payment" component={PaymentScreen} />
            <Stack.Screen name="ApplicationDetail" component={ApplicationDetailScreen} getId={getApplicationId} />
            <Stack.Screen name="ApplicationList" component={ApplicationListScreen} />
            <Stack.Screen name="Corrections" component={CorrectionsScreen} />
            <Stack.Screen name="RouteCorrection" component={RouteCorrectionScreen} />
            <Stack.Screen name="PastPermits" component={PastPermitsScreen} />
            <Stack.Screen name="VehicleForm" component={VehicleFormScreen} />
            <Stack.Screen name="ProfileEdit" component={ProfileFormScreen} />
          </Stack.Group>
        )}
        {role === 'reviewer' && <Stack.Screen name="Review" component={ReviewScreen} getId={getApplicationId} />}
        {(role === 'operator' || hasSavedPermits) && (
          <Stack.Screen
            name="PermitDisplay"
            component={PermitDisplayScreen}
            getId={getPermitId}
            options={{ animation: 'none' }}
          />
        )}
      </Stack.Navigator>
      {isReady && role && <ExternalTargetListener role={role} />}
      <FlashMessage position="top" MessageComponent={FlashMessageCard} />
    </NavigationContainer>
  );
}
