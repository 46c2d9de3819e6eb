jest.mock('expo-font', () => ({ useFonts: () => [true, null], loadAsync: async () => {} }));
