import EntryDetails from "../components/log/EntryDetails";
import { StackScreen } from "../components/navigation/Screen";
import { useLogState } from "../context/LogProvider";
import { formatShortTimestamp } from "../utils/logFormat";

export default function LogDetailScreen({ route }) {
  // Undefined between a deletion and the end of the back transition.
  const entry = useLogState(({ entries }) => entries.find(({ id }) => id === route.params.entryId));
  return (
    <StackScreen title={entry && formatShortTimestamp(entry.createdAt)}>
      {entry && <EntryDetails entry={entry} />}
    </StackScreen>
  );
}
