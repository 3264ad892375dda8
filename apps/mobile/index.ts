import { registerRootComponent } from "expo";

import { App } from "./App";
import { startApp } from "./src/session/start";

void startApp();
registerRootComponent(App);
