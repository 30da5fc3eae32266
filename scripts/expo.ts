// Metro and local native builds. Only a debug build may use the network, to reach Metro.
import { runExpo } from './run-expo';

const args = process.argv.slice(2);
const debug = !args.some((arg) => /release/i.test(arg));
const platform = args[0]?.match(/^run:(\w+)/)?.[1];

// Generated afresh, so a release never inherits a debug build's permissions.
if (platform)
  runExpo(['prebuild', '--clean', '--platform', platform], { debug });
runExpo(args, { debug });
