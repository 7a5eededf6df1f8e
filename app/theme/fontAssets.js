import { IBMPlexMono_400Regular } from "@expo-google-fonts/ibm-plex-mono/400Regular";
import { IBMPlexMono_700Bold } from "@expo-google-fonts/ibm-plex-mono/700Bold";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import Ionicons from "@expo/vector-icons/Ionicons";

export const FONT_ASSETS = {
  IBMPlexMono_400Regular,
  IBMPlexMono_700Bold,
  Inter_400Regular,
  Inter_600SemiBold,
  ...Ionicons.font,
};
