import { format } from 'node:util';
import { afterEach, expect } from '@jest/globals';

const loggedProblems: string[] = [];

function recordProblem(...values: unknown[]): void {
  loggedProblems.push(format(...values));
}

console.error = recordProblem;
console.warn = recordProblem;

afterEach(() => {
  expect(loggedProblems.splice(0)).toEqual([]);
});
