// Usage: npm run media:phones -- "Spanish text" [--speaker id] [--pace slow|normal|fast]
//        npm run media:phones -- --topics [topic ids]
// Prints the synthesized phones of the text. With --topics, checks the stress of every line of the
// given topics (all by default) and prints the phones of their names and loanwords.
import { availableParallelism } from "node:os";
import { parseArgs } from "node:util";
import { z } from "zod";
import { reportFailure, runCommand } from "@/scripts/lib/run-command";
import { runTasks } from "@/scripts/lib/run-tasks";
import { type Course, readCourse } from "./sources/course";
import { removePunctuation } from "./sources/spanish-text";
import type { TopicScript } from "./sources/topic-script";
import { applyRespellings, formatPhones, getWordPhones } from "./speech/pronunciation";
import { getRecordingPath } from "./speech/recording";
import { createSpeechRequest, listTopicRequests } from "./speech/requests";
import { assertVoiceData } from "./speech/rhvoice";
import { PACES, type SpeechRequest } from "./speech/speech";
import { synthesizeLine } from "./speech/synthesize-line";

const LEGEND =
  "ˈ stress, . syllable boundary, c sounds as s, x as in jugo, ni ñ, j and w glides, bh dh gh soft b d g";

/** Letters, pairs and endings that are rare in native Spanish words. */
const FOREIGN_SPELLING_PATTERN =
  /[kwx]|[spt]h|t[lz]|([bdfgmpstz])\1|oo|ou|^s[^aeiouáéíóú]|[bcfghmpt]s?$/i;

type Transcription = { word: string; phones: string; isNameOrLoanword: boolean };

async function transcribeLine(request: SpeechRequest): Promise<Transcription[]> {
  const { words, phones } = await synthesizeLine(request);
  return words.map(({ text }, wordIndex) => {
    const word = removePunctuation(text);
    const startsSentence = wordIndex === 0 || /[.?!]$/.test(words[wordIndex - 1].text);
    const isName = !startsSentence && /^\p{Lu}/u.test(word);
    const isRespelled = applyRespellings(word, request.respellings) !== word;
    return {
      word,
      phones: formatPhones(getWordPhones(phones, wordIndex)),
      isNameOrLoanword: isName || isRespelled || FOREIGN_SPELLING_PATTERN.test(word),
    };
  });
}

function formatTranscription({ word, phones }: Transcription): string {
  return `  ${word.padEnd(18)} ${phones}`;
}

async function printTopicPhones(course: Course, topic: TopicScript): Promise<void> {
  console.log(`Topic ${topic.id}`);
  const requests = listTopicRequests(course, topic);
  const lines = await runTasks("Synthesizing", requests, availableParallelism(), (request) =>
    transcribeLine(request).catch((error: unknown) => {
      reportFailure(error);
      return [];
    }),
  );
  const rows = lines
    .flat()
    .filter((word) => word.isNameOrLoanword)
    .map(formatTranscription);
  [...new Set(rows)].sort().forEach((row) => console.log(row));
}

function getTopic(course: Course, topicId: string): TopicScript {
  const topic = course.topics.find(({ id }) => id === Number(topicId));
  if (topic === undefined) {
    throw new Error(
      `Topic ${topicId} is missing or invalid; run npm run media:check -- ${topicId}`,
    );
  }
  return topic;
}

async function printPhones(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      topics: { type: "boolean", default: false },
      speaker: { type: "string" },
      pace: { type: "string", default: "normal" },
    },
  });
  if (!values.topics && positionals.length === 0) {
    throw new Error("Expected Spanish text or --topics");
  }
  assertVoiceData(process.env.RHVOICE_DATA_PATH);
  // An invalid script is reported, and does not prevent the review of the others.
  const { course, problems } = readCourse();
  problems.forEach((problem) => console.warn(problem));
  console.log(LEGEND);

  if (values.topics) {
    const topics =
      positionals.length === 0 ? course.topics : positionals.map((id) => getTopic(course, id));
    for (const topic of topics) {
      await printTopicPhones(course, topic);
    }
    return;
  }
  const line = { es: positionals.join(" ").normalize("NFC"), speaker: values.speaker };
  const request = {
    ...createSpeechRequest(course, line, z.enum(PACES).parse(values.pace)),
    location: "command line",
  };
  (await transcribeLine(request)).forEach((word) => console.log(formatTranscription(word)));
  console.log(`A studio recording of this line belongs at ${getRecordingPath(request)}.wav`);
}

runCommand(printPhones);
