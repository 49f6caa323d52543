export const SIMULATED_CITIES = {
  Manchester: { lat: 53.4808, lng: -2.2426 },
  London: { lat: 51.5072, lng: -0.1276 },
  Berlin: { lat: 52.52, lng: 13.405 },
  Warsaw: { lat: 52.2297, lng: 21.0122 },
  Madrid: { lat: 40.4168, lng: -3.7038 },
  Toronto: { lat: 43.6532, lng: -79.3832 },
  Tokyo: { lat: 35.6764, lng: 139.65 },
};

export type SimulatedCity = keyof typeof SIMULATED_CITIES;
