import CallsignPage from "../components/intro/CallsignPage";
import EncoderPage from "../components/intro/EncoderPage";
import IntroFrame from "../components/intro/IntroFrame";
import WelcomePage from "../components/intro/WelcomePage";
import { useIntro } from "../hooks/useIntro";

export default function IntroScreen() {
  const intro = useIntro();
  return (
    <IntroFrame pageIndex={intro.pageIndex} pageCount={3} onSkip={intro.skipIntro}>
      {intro.pageIndex === 0 && <WelcomePage onContinue={intro.showNextPage} />}
      {intro.pageIndex === 1 && (
        <EncoderPage
          enhanceEnabled={intro.enhanceEnabled}
          onChange={intro.setEnhanceEnabled}
          onContinue={intro.confirmEncoder}
        />
      )}
      {intro.pageIndex === 2 && <CallsignPage onFinish={intro.finishIntro} />}
    </IntroFrame>
  );
}
