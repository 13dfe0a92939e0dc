#!/usr/bin/env node
import { runCli } from '../server/cli.js';

await runCli();
