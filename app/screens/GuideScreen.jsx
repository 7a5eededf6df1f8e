import GuideCard from "../components/guide/GuideCard";
import { GUIDE_TOPICS } from "../components/guide/guideTopics";
import { ScrollContent, StackScreen } from "../components/navigation/Screen";

export default function GuideScreen() {
  return (
    <StackScreen title="Guide">
      <ScrollContent>
        {GUIDE_TOPICS.map((topic) => (
          <GuideCard key={topic.title} {...topic} />
        ))}
      </ScrollContent>
    </StackScreen>
  );
}
