import { existsSync } from "node:fs";
import { mkdir, readFile } from "node:fs/promises";
import path from "node:path";
import { withTemporaryDirectory, writeFileAtomically } from "@/scripts/lib/files";
import { hashJson } from "@/scripts/lib/hash";
import { runTool } from "@/scripts/lib/run-tool";
import { decodeWav } from "./signal";
import type { PhoneTiming } from "./speech";
import type { Utterance } from "./utterance";

const CACHE_DIRECTORY = ".cache/speech";
const LABEL_UNITS_PER_SEC = 10_000_000;

/** Captures start, end, phone, index in the syllable, stress and the syllable's index in the word. */
const LABEL_PATTERN = /^(\d+) (\d+) [^-]+-(\w+)\+[^@]+@(\d+)_.*?\/B:(\d)-\d+@(\d+)-/gm;

/** RHVoice labels only the last sentence of its input, so `sentence` must be one. */
type RhvoiceInput = { sentence: string; ratePercent: number; pitchPercent: number };

/** Parses an HTS label file. Pauses have no syllable, so `LABEL_PATTERN` skips them. */
export function parsePhoneLabels(labels: string): PhoneTiming[] {
  let wordIndex = -1;
  return Array.from(labels.matchAll(LABEL_PATTERN), (match) => {
    const [, start, end, symbol, phoneNumber, stress, syllableNumber] = match;
    if (phoneNumber === "1" && syllableNumber === "1") {
      wordIndex += 1;
    }
    return {
      symbol,
      startSec: Number(start) / LABEL_UNITS_PER_SEC,
      endSec: Number(end) / LABEL_UNITS_PER_SEC,
      wordIndex,
      syllableIndex: Number(syllableNumber) - 1,
      isStressed: stress === "1",
    };
  });
}

export function assertVoiceData(dataPath: string | undefined): void {
  if (dataPath === undefined) {
    throw new Error(
      "RHVOICE_DATA_PATH is not set. Set it to the voice data directory; see docs/voices.md.",
    );
  }
  for (const fileName of ["voices/mateo/voice.info", "languages/Spanish/language.info"]) {
    if (!existsSync(path.join(dataPath, fileName))) {
      throw new Error(`RHVOICE_DATA_PATH (${dataPath}) has no ${fileName}; see docs/voices.md.`);
    }
  }
}

async function writeCacheEntry(input: RhvoiceInput, cachePath: string): Promise<void> {
  assertVoiceData(process.env.RHVOICE_DATA_PATH);
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await withTemporaryDirectory(async (directory) => {
    const outputPath = path.join(directory, "sentence");
    const settings = `-p Mateo -q max -r ${input.ratePercent} -t ${input.pitchPercent}`;
    await runTool("RHVoice-test", [...settings.split(" "), "-o", `${outputPath}.wav`], {
      input: input.sentence,
      env: { RHVOICE_DEBUG_HTS_FILE: outputPath },
    });
    // The label file marks a complete entry, so it is written last.
    for (const extension of [".wav", ".lab"]) {
      writeFileAtomically(cachePath + extension, await readFile(outputPath + extension));
    }
  });
}

/** Returns the unprocessed synthesis of `input`. Starts one process, or none if it is cached. */
export async function runRhvoice(input: RhvoiceInput): Promise<Utterance> {
  const cachePath = path.join(CACHE_DIRECTORY, hashJson(input));
  if (!existsSync(`${cachePath}.lab`)) {
    await writeCacheEntry(input, cachePath);
  }
  const wav = await readFile(`${cachePath}.wav`);
  const labels = await readFile(`${cachePath}.lab`, "utf8");
  return { signal: decodeWav(wav), phones: parsePhoneLabels(labels) };
}
