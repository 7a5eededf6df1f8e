import LogList from "../components/log/LogList";
import { TabScreen } from "../components/navigation/Screen";

export default function LogScreen() {
  return (
    <TabScreen title="Log">
      <LogList />
    </TabScreen>
  );
}
