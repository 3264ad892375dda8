import { registerRootComponent } from "expo";

import { App } from "./App";
import { startApp } from "./src/offline/start";

void startApp();
registerRootComponent(App);
