import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import styles from "./App.styles";
import AppNavigator from "./AppNavigator";
import ToastHost from "./components/common/ToastHost";
import ErrorBoundary from "./components/navigation/ErrorBoundary";
import ScreenWakeLock from "./components/navigation/ScreenWakeLock";
import SendConfirmationDialog from "./components/transmit/SendConfirmationDialog";
import { AppSettingsProvider } from "./context/AppSettingsProvider";
import { LogProvider } from "./context/LogProvider";
import { ReceiveProvider } from "./context/ReceiveProvider";
import { ServicesProvider } from "./context/ServicesProvider";
import { TransmitProvider } from "./context/TransmitProvider";
import { TypefaceProvider } from "./context/TypefaceProvider";
import { FONT_ASSETS } from "./theme/fontAssets";

SplashScreen.preventAutoHideAsync();

/** Everything that a restart from the error screen creates anew. */
function AppContent() {
  return (
    <LogProvider>
      <TransmitProvider>
        <ReceiveProvider>
          <AppNavigator />
          <SendConfirmationDialog />
          <ScreenWakeLock />
        </ReceiveProvider>
      </TransmitProvider>
    </LogProvider>
  );
}

export default function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesProvider services={services}>
          <AppSettingsProvider>
            <TypefaceProvider>
              <ErrorBoundary>{(areFontsLoaded || fontError) && <AppContent />}</ErrorBoundary>
            </TypefaceProvider>
            <ToastHost />
          </AppSettingsProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
