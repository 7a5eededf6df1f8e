export { IBMPlexMono_700Bold as TEXT_FONT } from "@expo-google-fonts/ibm-plex-mono/700Bold";
