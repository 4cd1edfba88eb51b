import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { useSession } from '@/hooks/useSession';
import { useTour } from '@/hooks/useTour';
import { ResetPasswordScreen } from '@/screens/auth/ResetPasswordScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';
import { SignUpScreen } from '@/screens/auth/SignUpScreen';
import { StyleDetailScreen } from '@/screens/catalog/StyleDetailScreen';
import { TemplateDetailScreen } from '@/screens/catalog/TemplateDetailScreen';
import { CharactersScreen } from '@/screens/characters/CharactersScreen';
import { CreateOptionsScreen } from '@/screens/create/CreateOptionsScreen';
import { CreatePhotoScreen } from '@/screens/create/CreatePhotoScreen';
import { CreateStoryScreen } from '@/screens/create/CreateStoryScreen';
import { PhotoEditorScreen } from '@/screens/create/PhotoEditorScreen';
import { ScriptPreviewScreen } from '@/screens/create/ScriptPreviewScreen';
import { SubjectEditorScreen } from '@/screens/create/SubjectEditorScreen';
import { BookScreen } from '@/screens/export/BookScreen';
import { ReportScreen } from '@/screens/export/ReportScreen';
import { SocialImageScreen } from '@/screens/export/SocialImageScreen';
import { PaywallScreen } from '@/screens/paywall/PaywallScreen';
import { RenderingScreen } from '@/screens/rendering/RenderingScreen';
import { CreditsScreen } from '@/screens/settings/CreditsScreen';
import { LanguageScreen } from '@/screens/settings/LanguageScreen';
import { PrivacyScreen, TermsScreen } from '@/screens/settings/LegalScreen';
import { TourScreen } from '@/screens/tour/TourScreen';
import { PanelEditorScreen } from '@/screens/viewer/PanelEditorScreen';
import { PanelRedrawScreen } from '@/screens/viewer/PanelRedrawScreen';
import { PanelVersionsScreen } from '@/screens/viewer/PanelVersionsScreen';
import { ViewerScreen } from '@/screens/viewer/ViewerScreen';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

const getComicId = ({ params }) => params.comicId;
const getPanelId = ({ params }) => `${params.comicId}/${params.index}`;

export function RootNavigator() {
  const { isTourSeen } = useTour();
  const { isSignedIn } = useSession();

  return (
    <Stack.Navigator
      initialRouteName={isTourSeen ? 'Tabs' : 'Tour'}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Group screenOptions={{ animation: 'fade' }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Tour" component={TourScreen} />
      </Stack.Group>
      <Stack.Screen name="TemplateDetail" component={TemplateDetailScreen} />
      <Stack.Screen name="StyleDetail" component={StyleDetailScreen} />
      <Stack.Screen name="CreatePhoto" component={CreatePhotoScreen} />
      {/* A swipe moves the box here, so it must not close the screen. */}
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}>
        <Stack.Screen name="PhotoEditor" component={PhotoEditorScreen} />
        <Stack.Screen name="SubjectEditor" component={SubjectEditorScreen} />
        <Stack.Screen name="PanelEditor" component={PanelEditorScreen} getId={getPanelId} />
      </Stack.Group>
      <Stack.Screen name="Characters" component={CharactersScreen} />
      <Stack.Screen name="CreateStory" component={CreateStoryScreen} />
      <Stack.Screen name="CreateOptions" component={CreateOptionsScreen} />
      <Stack.Screen name="ScriptPreview" component={ScriptPreviewScreen} />
      <Stack.Screen
        name="Viewer"
        component={ViewerScreen}
        getId={getComicId}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="Book" component={BookScreen} getId={getComicId} />
      <Stack.Screen name="SocialImage" component={SocialImageScreen} getId={getComicId} />
      <Stack.Screen name="Report" component={ReportScreen} getId={getComicId} />
      <Stack.Screen name="Language" component={LanguageScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Terms" component={TermsScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
      {/* Not native modals, which would cover the toasts and the offline banner on iOS. */}
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
        <Stack.Screen name="PanelRedraw" component={PanelRedrawScreen} getId={getPanelId} />
        <Stack.Screen name="PanelVersions" component={PanelVersionsScreen} getId={getPanelId} />
        <Stack.Screen name="Rendering" component={RenderingScreen} getId={getComicId} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
      {/* A sign-in removes these screens from the stack, and leaves every other in place. */}
      {!isSignedIn && (
        <Stack.Group>
          <Stack.Screen
            name="SignIn"
            component={SignInScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
