import type { Voice } from "@/scripts/media/sources/cast-script";
import { normalizeLoudness } from "./loudness";
import { assertPronunciation } from "./pronunciation";
import { resampleSignal } from "./resample";
import { runRhvoice } from "./rhvoice";
import type { Pace } from "./speech";
import { applyTrill } from "./trill";
import { trimPauses, type Utterance } from "./utterance";

type PaceSettings = { ratePercent: number; commaPauseSec: number; sentencePauseSec: number };

export const PACE_SETTINGS: Record<Pace, PaceSettings> = {
  slow: { ratePercent: 50, commaPauseSec: 0.3, sentencePauseSec: 0.45 },
  normal: { ratePercent: 76, commaPauseSec: 0.12, sentencePauseSec: 0.25 },
  fast: { ratePercent: 108, commaPauseSec: 0.02, sentencePauseSec: 0.1 },
};

/** Returns the processed speech of one `sentence`, which is already respelled. */
export async function synthesizeSentence(
  sentence: string,
  voice: Voice,
  pace: Pace,
): Promise<Utterance> {
  const { pitchPercent, formantRatio } = voice;
  // Resampling multiplies the speed by formantRatio, so the synthesizer's rate is divided by it.
  const ratePercent = Math.round(PACE_SETTINGS[pace].ratePercent / formantRatio);
  const unprocessed = await runRhvoice({ sentence, ratePercent, pitchPercent });
  assertPronunciation(sentence, unprocessed.phones);

  const signal = resampleSignal(unprocessed.signal, formantRatio);
  const phones = unprocessed.phones.map((phone) => ({
    ...phone,
    startSec: phone.startSec / formantRatio,
    endSec: phone.endSec / formantRatio,
  }));
  phones.filter((phone) => phone.symbol === "rr").forEach((phone) => applyTrill(signal, phone));
  const trimmed = trimPauses({ signal, phones }, PACE_SETTINGS[pace].commaPauseSec);
  return { ...trimmed, signal: normalizeLoudness(trimmed.signal) };
}
