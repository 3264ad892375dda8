import { cleanupAsync } from "@testing-library/react-native/pure";

// The library's own clean-up first yields to timers, and a list's would then fire outside `act`.
afterEach(cleanupAsync);
