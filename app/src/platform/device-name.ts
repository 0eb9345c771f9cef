import { modelName, osName } from 'expo-device';

/** What helps a person to tell their devices apart, such as "iPhone 15" or "Windows". */
export const DEVICE_NAME: string | null = modelName || osName || null;
