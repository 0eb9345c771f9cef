import { LENGTHS } from '@rollbook/core/tables/fields';
import { modelName, osName } from 'expo-device';

/** What helps a person to tell their devices apart, such as "iPhone 15" or "Windows". */
export const deviceName = (): string | null => (modelName || osName)?.slice(0, LENGTHS.name) || null;
