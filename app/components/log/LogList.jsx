import { useNavigation } from "@react-navigation/native";
import { SectionList } from "react-native";
import { useLog, useLogState } from "../../context/LogProvider";
import { formatDayHeading, groupEntriesByDay } from "../../utils/logFormat";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Card from "../common/Card";
import EmptyState from "../common/EmptyState";
import SectionLabel from "../common/SectionLabel";
import styles from "./LogList.styles";
import LogRow from "./LogRow";

function RecoveryNotice() {
  return (
    <Card isPadded accessibilityRole="alert">
      <AppText variant="strong" tone="warning">
        The log had to be rebuilt
      </AppText>
      <AppText variant="caption" tone="secondary">
        Its index was unreadable and has been set aside. Your pictures are safe, but some names and
        details are missing.
      </AppText>
    </Card>
  );
}

function EmptyLog() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="albums-outline"
      title="Empty log"
      message="No saved images yet — capture one on Receive."
    >
      <Button
        variant="outlined"
        label="Go to Receive"
        onPress={() => navigation.navigate("Receive")}
      />
    </EmptyState>
  );
}

function renderRow({ item, index, section }) {
  return <LogRow entry={item} isFirst={index === 0} isLast={index === section.data.length - 1} />;
}

function renderHeading({ section }) {
  return <SectionLabel>{formatDayHeading(section.dayStartMs)}</SectionLabel>;
}

export default function LogList() {
  const log = useLog();
  const { status, entries, wasRecovered } = useLogState();

  if (status === "loading") return <EmptyState isLoading title="Opening the log" />;
  if (status === "error") {
    return (
      <EmptyState
        icon="warning-outline"
        tone="warning"
        title="Couldn't open the log"
        message="Your pictures have not been changed."
      >
        <Button label="Try again" onPress={log.loadEntries} />
      </EmptyState>
    );
  }
  if (entries.length === 0 && !wasRecovered) return <EmptyLog />;
  return (
    <SectionList
      sections={groupEntriesByDay(entries)}
      renderItem={renderRow}
      renderSectionHeader={renderHeading}
      ListHeaderComponent={wasRecovered ? RecoveryNotice : null}
      stickySectionHeadersEnabled={false}
      windowSize={7}
      contentContainerStyle={styles.content}
    />
  );
}
