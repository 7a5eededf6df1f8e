import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { DarkTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import * as SplashScreen from "expo-splash-screen";
import { useReducedMotion } from "react-native-reanimated";
import TabBar from "./components/navigation/TabBar";
import { useSettings } from "./context/AppSettingsProvider";
import AboutScreen from "./screens/AboutScreen";
import CapturesScreen from "./screens/CapturesScreen";
import GuideScreen from "./screens/GuideScreen";
import IntroScreen from "./screens/IntroScreen";
import LogDetailScreen from "./screens/LogDetailScreen";
import LogScreen from "./screens/LogScreen";
import OutputVolumeScreen from "./screens/OutputVolumeScreen";
import ReceiveScreen from "./screens/ReceiveScreen";
import SettingsScreen from "./screens/SettingsScreen";
import TransmitScreen from "./screens/TransmitScreen";

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

function TabNavigator() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Transmit" component={TransmitScreen} />
      <Tab.Screen name="Receive" component={ReceiveScreen} />
      <Tab.Screen name="Log" component={LogScreen} />
    </Tab.Navigator>
  );
}

export default function AppNavigator() {
  const introCompleted = useSettings((settings) => settings.introCompleted);
  const animation = useReducedMotion() ? "none" : "default";
  return (
    <NavigationContainer theme={DarkTheme} onReady={() => SplashScreen.hide()}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {introCompleted ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Captures" component={CapturesScreen} />
            <Stack.Screen name="LogDetail" component={LogDetailScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="OutputVolume" component={OutputVolumeScreen} />
            <Stack.Screen name="Guide" component={GuideScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
          </>
        ) : (
          <Stack.Screen name="Intro" component={IntroScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
