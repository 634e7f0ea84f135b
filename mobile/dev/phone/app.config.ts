// Expo compiles only this file; tsx lets it import another TypeScript module.
import "tsx/cjs";

import { buildConfig } from "../../app.config";

export default buildConfig("../../assets");
