export interface Measurement {
  /** A name for people, such as "ALAC" or "IMA ADPCM". */
  codec: string;
  seconds: number;
}

/** Files that agree in both fields ask the same of a decoder. */
export interface Encoding {
  codec: string;
  /** Sample rate, sample size and the like. Only for comparing. */
  layout: string;
}
