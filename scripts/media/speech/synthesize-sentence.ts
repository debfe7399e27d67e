import type { Voice } from "@/scripts/media/sources/cast-script";
import { normalizeLoudness } from "./loudness";
import { assertPronunciation } from "./pronunciation";
import { resampleSignal } from "./resample";
import { runRhvoice, type Utterance } from "./rhvoice";
import { fadeEdges, getSignalRange } from "./signal";
import { type Pace, type PhoneTiming, shiftTimeRange, type TimeRange } from "./speech";
import { applyTrill } from "./trill";

const RATE_PERCENT_BY_PACE: Record<Pace, number> = { slow: 50, normal: 70, fast: 100 };
/** Audio kept on each side of a phrase, for the onset and decay of its outer phones. */
const PHRASE_MARGIN_SEC = 0.025;

/** Returns the ranges between pauses, each widened by `PHRASE_MARGIN_SEC`. */
function getPhraseRanges(phones: PhoneTiming[]): TimeRange[] {
  const ranges: TimeRange[] = [];
  for (const phone of phones) {
    const startSec = Math.max(0, phone.startSec - PHRASE_MARGIN_SEC);
    const endSec = phone.endSec + PHRASE_MARGIN_SEC;
    const lastRange = ranges.at(-1);
    if (lastRange !== undefined && startSec <= lastRange.endSec) {
      lastRange.endSec = endSec;
    } else {
      ranges.push({ startSec, endSec });
    }
  }
  return ranges;
}

/** Removes the leading and trailing pause, and fades the inner pauses to digital zero. */
export function trimPauses({ signal, phones }: Utterance): Utterance {
  const ranges = getPhraseRanges(phones);
  const gatedSignal = new Float32Array(signal.length);
  for (const range of ranges) {
    getSignalRange(gatedSignal, range).set(fadeEdges(getSignalRange(signal, range)));
  }
  const { startSec } = ranges[0];
  const { endSec } = ranges[ranges.length - 1];
  return {
    signal: getSignalRange(gatedSignal, { startSec, endSec }),
    phones: phones.map((phone) => shiftTimeRange(phone, -startSec)),
  };
}

/** Returns the processed speech of one `sentence`, which is already respelled. */
export async function synthesizeSentence(
  sentence: string,
  voice: Voice,
  pace: Pace,
): Promise<Utterance> {
  const { pitchPercent, formantRatio } = voice;
  // Resampling multiplies the speed by formantRatio, so the synthesizer's rate is divided by it.
  const ratePercent = Math.round(RATE_PERCENT_BY_PACE[pace] / formantRatio);
  const unprocessed = await runRhvoice({ sentence, ratePercent, pitchPercent });
  assertPronunciation(sentence, unprocessed.phones);

  const signal = resampleSignal(unprocessed.signal, formantRatio);
  const phones = unprocessed.phones.map((phone) => ({
    ...phone,
    startSec: phone.startSec / formantRatio,
    endSec: phone.endSec / formantRatio,
  }));
  phones.filter((phone) => phone.symbol === "rr").forEach((phone) => applyTrill(signal, phone));
  const trimmed = trimPauses({ signal, phones });
  return { ...trimmed, signal: normalizeLoudness(trimmed.signal) };
}
