/** The entry that checkEngineParity.ts runs in `qjs` and `jsc`. */
import { getInterpreter, reportResult } from '../../dev/benchmarks/interpreter';
import { replayEvents, type ReplayInput } from './replayEvents';

const interpreter = getInterpreter<ReplayInput>();
reportResult(replayEvents(interpreter.input, interpreter));
