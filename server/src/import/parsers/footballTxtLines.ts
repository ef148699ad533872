import { createLineError } from '../InputError.js';
import { VERSUS_PATTERN } from './footballTxtMatch.js';

export interface TextLine {
  lineNumber: number;
  text: string;
}

/** Bounds the time that the regular expressions can spend on one line. */
const MAX_LINE_LENGTH = 500;
const MATCH_PREFIX_PATTERN = /^\((?:\d+|[han])\)\s/;
/** Line-ups, referees, cards and attendance: a name, then a colon. */
const PROPERTY_PATTERN = /^(?![=▪»:])[^:@[(]*[^\s:]:(?:\s|$)/;

function readNonBlankLines(text: string): TextLine[] {
  const lines: TextLine[] = [];
  let commentLineNumber: number | null = null;
  for (const [index, rawLine] of text.split(/\r\n|\r|\n/).entries()) {
    let content = '';
    for (const token of rawLine.split(/(<!--|-->|#)/)) {
      if (commentLineNumber !== null)
        commentLineNumber = token === '-->' ? null : commentLineNumber;
      else if (token === '<!--') commentLineNumber = index + 1;
      else if (token === '#') break;
      else content += token;
    }
    content = content.replace(/\t/g, '  ').replace(/\s/g, ' ').replace(/[–—−]/g, '-').trim();
    if (content === '__END__') break;
    if (content.length > MAX_LINE_LENGTH) {
      throw createLineError(index + 1, `the line is longer than ${MAX_LINE_LENGTH} characters`);
    }
    if (content !== '') lines.push({ lineNumber: index + 1, text: content });
  }
  if (commentLineNumber !== null) throw createLineError(commentLineNumber, '"<!--" is not closed');
  return lines;
}

function countOpenParentheses(text: string): number {
  return text.split('(').length - text.split(')').length;
}

function isScheduleLine(text: string): boolean {
  return /^(?:[=▪]|\d\d:\d\d\s)/.test(text) || VERSUS_PATTERN.test(text);
}

/** Returns the lines that describe the schedule: no comments, goal scorers or properties. */
export function readScheduleLines(text: string): TextLine[] {
  const scheduleLines: TextLine[] = [];
  let goalBlock: { lineNumber: number; depth: number } | null = null;
  let property: TextLine | null = null;

  for (const line of readNonBlankLines(text)) {
    if (!goalBlock && line.text.startsWith('(') && !MATCH_PREFIX_PATTERN.test(line.text)) {
      goalBlock = { lineNumber: line.lineNumber, depth: 0 };
    }
    if (goalBlock) {
      // An unclosed block would otherwise consume the matches that follow it.
      if (line.lineNumber > goalBlock.lineNumber && isScheduleLine(line.text)) break;
      goalBlock.depth += countOpenParentheses(line.text);
      if (goalBlock.depth <= 0) goalBlock = null;
      continue;
    }
    const isContinuation: boolean =
      property !== null && (/[,;-]$/.test(property.text) || /^\d+-\d+ \D/.test(line.text));
    const isProperty: boolean = isContinuation || PROPERTY_PATTERN.test(line.text);
    property = isProperty && !isScheduleLine(line.text) ? line : null;
    if (!property) scheduleLines.push(line);
  }
  if (goalBlock) throw createLineError(goalBlock.lineNumber, 'the goal scorers lack a closing ")"');
  return scheduleLines;
}
