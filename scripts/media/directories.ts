// Relative to the project root, which is the working directory of every npm script.
export const SCRIPTS_DIRECTORY = "media/scripts";
export const ART_DIRECTORY = "media/art";
export const RECORDINGS_DIRECTORY = "media/recordings";
export const SEGMENT_DIRECTORY = "media/segments";
export const EPISODE_DIRECTORY = "assets/episodes";
export const PICTURE_DIRECTORY = "assets/pictures";
export const AUDIO_DIRECTORY = "assets/audio";
