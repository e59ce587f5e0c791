import AsyncStorage from "@react-native-async-storage/async-storage";

import "@/i18n";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);

// The automatic mock of expo-network returns no subscription, which crashes its hook.
jest.mock("expo-network", () => jest.requireActual("./mockNetwork"));

jest.mock("zustand", () => jest.requireActual("./resettableZustand"));

beforeEach(async () => {
  jest.requireMock("zustand").resetStores();
  jest.requireMock("expo-network").setNetworkConnected(true);
  await AsyncStorage.clear();
});
