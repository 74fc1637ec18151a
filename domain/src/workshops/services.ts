/** The services that the app words and filters by. Any other is shown as typed. */
export const COMMON_SERVICES = [
  'oilChange',
  'maintenance',
  'brakes',
  'tyres',
  'driveKit',
  'engine',
  'electrical',
  'fuelSystem',
  'suspension',
  'inspectionPrep',
  'bodywork',
  'parts',
  'wash',
  'roadside',
] as const;
export type CommonService = (typeof COMMON_SERVICES)[number];

export function isCommonService(service: string): service is CommonService {
  return COMMON_SERVICES.some(common => common === service);
}
