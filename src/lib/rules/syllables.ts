/** A pair of letters that acts as one consonant, as in queso, guía and cacahuate, or one character. */
const GRAPHEME_PATTERN = /ch|ll|rr|[qg]u(?=[eiéí])|h[iu](?=[aeiáéí])|./giu;
const VOWEL_PATTERN = /^[aeiouáéíóúü]$/i;
/** Vowels that never share a syllable with each other. An accent makes i and u strong. */
const STRONG_VOWEL_PATTERN = /[aeoáéíóú]/i;
/** Consonant pairs that start a syllable together. tl does so in Mexico. */
const ONSET_CLUSTER_PATTERN = /^([bcfgkpt][lr]|dr|sh)$/i;
const ACCENT_PATTERN = /[áéíóú]/i;
/** Word endings that put the stress on the penultimate syllable. */
const PENULTIMATE_ENDING_PATTERN = /[aeiou][ns]?[^a-zñ]*$/i;

function isVowel(graphemes: string[], index: number): boolean {
  const isVocalicY =
    graphemes[index].toLowerCase() === "y" && !VOWEL_PATTERN.test(graphemes[index + 1] ?? "");
  return isVocalicY || VOWEL_PATTERN.test(graphemes[index]);
}

/** Returns how many of the `consonants` between two vowels belong to the second syllable. */
function countOnsetConsonants(consonants: string[]): number {
  const hasCluster = ONSET_CLUSTER_PATTERN.test(consonants.slice(-2).join(""));
  return Math.min(consonants.length, hasCluster ? 2 : 1);
}

function isDiphthong(syllable: string, consonants: string[], vowel: string): boolean {
  const isHiatus = STRONG_VOWEL_PATTERN.test(syllable) && STRONG_VOWEL_PATTERN.test(vowel);
  return !isHiatus && consonants.every((consonant) => consonant === "h");
}

/** Splits a Spanish `word` by its spelling. The syllables, joined, equal `word` with its punctuation. */
export function splitSyllables(word: string): string[] {
  const graphemes = word.match(GRAPHEME_PATTERN) ?? [];
  const syllables: string[] = [];
  let syllable = "";
  let consonants: string[] = [];
  for (const [index, grapheme] of graphemes.entries()) {
    if (!isVowel(graphemes, index)) {
      consonants.push(grapheme);
      continue;
    }
    if (syllable !== "" && !isDiphthong(syllable, consonants, grapheme)) {
      const coda = consonants.splice(0, consonants.length - countOnsetConsonants(consonants));
      syllables.push(syllable + coda.join(""));
      syllable = "";
    }
    syllable += consonants.join("") + grapheme;
    consonants = [];
  }
  return [...syllables, syllable + consonants.join("")];
}

/** Returns the index of the stressed syllable in `splitSyllables(word)`; 0 for a monosyllable. */
export function getStressIndex(word: string): number {
  const syllables = splitSyllables(word);
  const accentIndex = syllables.findIndex((syllable) => ACCENT_PATTERN.test(syllable));
  if (accentIndex !== -1) {
    return accentIndex;
  }
  return Math.max(0, syllables.length - (PENULTIMATE_ENDING_PATTERN.test(word) ? 2 : 1));
}
