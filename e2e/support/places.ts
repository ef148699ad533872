export interface Place {
  label: string;
  description: string;
  lat: number;
  lon: number;
}

function createPlace(label: string, country: string, lat: number, lon: number): Place {
  return { label, description: `${label}, ${country}`, lat, lon };
}

export const LONDON = createPlace('London', 'United Kingdom', 51.5085, -0.1257);
export const DUNDEE = createPlace('Dundee', 'United Kingdom', 56.4691, -2.9749);
export const MOENCHENGLADBACH = createPlace('Mönchengladbach', 'Germany', 51.1854, 6.4417);
/** Has no match within 100 km, and some within 500 km. */
export const PLYMOUTH = createPlace('Plymouth', 'United Kingdom', 50.3715, -4.143);
/** Has no match within 500 km. */
export const NAIROBI = createPlace('Nairobi', 'Kenya', -1.2833, 36.8167);
/** The whole large schedule, and nothing else, is within 300 km. */
export const JIHLAVA = createPlace('Jihlava', 'Czechia', 49.3961, 15.5912);
