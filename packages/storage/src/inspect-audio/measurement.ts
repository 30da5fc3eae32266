export interface Measurement {
  /** A name for people, such as "ALAC" or "IMA ADPCM". */
  codec: string;
  seconds: number;
}
