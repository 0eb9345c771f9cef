// expo-localization would also work out how each language writes its numbers, which slows a launch.
export const deviceLanguages = (): readonly string[] => navigator.languages;
