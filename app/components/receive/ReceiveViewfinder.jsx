import { shallow } from "zustand/shallow";
import { useSettings } from "../../context/AppSettingsProvider";
import { useRxSession, useWaterfallView } from "../../context/ReceiveProvider";
import { selectRange } from "../../dsp/frequencyRange";
import { describeInput, describeRxSession } from "../../hooks/receive/rxStatus";
import { useAudioRoute } from "../../hooks/useAudioRoute";
import { formatRange } from "../../utils/format";
import Crt from "../crt/Crt";
import FrequencyAxis from "../crt/FrequencyAxis";
import StatusLine from "../crt/StatusLine";
import InputLevelMeter from "./InputLevelMeter";
import SpectrumTrace from "./SpectrumTrace";
import WaterfallArea from "./WaterfallArea";

function ReceiveStatus({ nextRange }) {
  const status = useRxSession(describeRxSession);
  const { inputName } = useAudioRoute();
  const input = useRxSession((session) => describeInput(session, inputName));
  const rangeHint = nextRange && `${formatRange(nextRange)} Hz applies from the next START.`;
  return (
    <StatusLine
      status={{ ...status, hint: status.hint ?? rangeHint }}
      details={[input.text]}
      detailTone={input.tone}
    >
      <InputLevelMeter />
    </StatusLine>
  );
}

export default function ReceiveViewfinder() {
  const selectedRange = useSettings(selectRange);
  const hasRows = useWaterfallView((view) => view.rowCount > 0);
  const rowRange = useWaterfallView((view) => (hasRows ? view.range : selectedRange));
  return (
    <Crt>
      {hasRows && <SpectrumTrace />}
      <FrequencyAxis range={rowRange} />
      <WaterfallArea />
      <ReceiveStatus nextRange={shallow(rowRange, selectedRange) ? null : selectedRange} />
    </Crt>
  );
}
