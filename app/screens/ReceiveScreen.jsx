import ControlPanel from "../components/crt/ControlPanel";
import { TabScreen } from "../components/navigation/Screen";
import ReceiveActions from "../components/receive/ReceiveActions";
import ReceiveControls from "../components/receive/ReceiveControls";
import ReceiveControlBar from "../components/receive/ReceiveControlBar";
import ReceiveViewfinder from "../components/receive/ReceiveViewfinder";
import UnsavedRowsDialog from "../components/receive/UnsavedRowsDialog";

export default function ReceiveScreen() {
  return (
    <TabScreen title="Receive" actions={<ReceiveActions />}>
      <ReceiveViewfinder />
      <ControlPanel>
        <ReceiveControls />
      </ControlPanel>
      <ReceiveControlBar />
      <UnsavedRowsDialog />
    </TabScreen>
  );
}
