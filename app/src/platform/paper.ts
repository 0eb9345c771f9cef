import { type Paper, paperOf } from '@rollbook/core/documents/paper';
import { getLocales } from 'expo-localization';

export const devicePaper = (): Paper => paperOf(getLocales()[0].regionCode);
