/** Gives each test the device as it was at first. */
import { resetLocation } from "./device/location";
import { resetPicker } from "./device/picker";

afterEach(resetLocation);
afterEach(resetPicker);
