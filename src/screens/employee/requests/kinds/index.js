import { change } from './change';
import { punchCorrection } from './punchCorrection';
import { swap } from './swap';

/**
 * How each kind of request is shown: `getTitleKey(request)` names its string, `Lines` fills its list
 * row, and `Sections` its detail screen and decision sheet.
 */
export const viewByKind = { swap, change, punchCorrection };
