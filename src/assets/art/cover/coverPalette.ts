export const COVER_WIDTH = 320;
export const COVER_HEIGHT = 200;

export type Discipline = 'football' | 'basketball' | 'baseball' | 'volleyball' | 'soccer';

export interface CoverPalette {
  /** Absent for a sport that has no drawings of its own. */
  discipline?: Discipline;
  light: string;
  dark: string;
  ground: string;
}

const paletteBySportId: Record<string, CoverPalette> = {
  football: { discipline: 'football', light: '#B3182B', dark: '#1C0308', ground: '#11532F' },
  'mens-basketball': { discipline: 'basketball', light: '#1F5FC4', dark: '#06112B', ground: '#B9773A' },
  'womens-basketball': { discipline: 'basketball', light: '#B92D7B', dark: '#22061A', ground: '#C58A4C' },
  baseball: { discipline: 'baseball', light: '#128CA3', dark: '#031821', ground: '#17603A' },
  volleyball: { discipline: 'volleyball', light: '#6A35B8', dark: '#140828', ground: '#A8483A' },
  soccer: { discipline: 'soccer', light: '#14916A', dark: '#031A14', ground: '#196B38' },
};

export function getCoverPalette(sportId: string): CoverPalette {
  return paletteBySportId[sportId] ?? { light: '#1F5FC4', dark: '#06112B', ground: '#8F3324' };
}
