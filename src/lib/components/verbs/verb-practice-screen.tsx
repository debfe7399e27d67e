import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import Button from "@/src/lib/components/button";
import PracticeTimer from "@/src/lib/components/practice-timer";
import Screen from "@/src/lib/components/screen";
import ScreenFooter from "@/src/lib/components/screen-footer";
import StackHeader from "@/src/lib/components/stack-header";
import { catalog } from "@/src/lib/data/catalog";
import VerbDrill from "./verb-drill";
import VerbPicker from "./verb-picker";

type Props = {
  /** The first verb is selected if this is missing or unknown. */
  initialVerbId?: string;
};

export default function VerbPracticeScreen({ initialVerbId }: Props): ReactNode {
  const { t } = useTranslation();
  const verbs = catalog.verbs.getAll();
  const [verb, setVerb] = useState(verbs.find(({ id }) => id === initialVerbId) ?? verbs[0]);
  return (
    <Screen>
      <PracticeTimer>
        <StackHeader title={t("verbs.title")} caption={t("verbs.caption")} />
        <VerbPicker selectedVerb={verb} onSelect={setVerb} />
        <VerbDrill key={verb.id} verb={verb} />
        <ScreenFooter>
          <Button title={t("verbs.startQuiz")} onPress={() => router.navigate("/verbs/quiz")} />
        </ScreenFooter>
      </PracticeTimer>
    </Screen>
  );
}
