// A development build of React serializes changed props when `console.timeStamp` exists, and walks
// every element of a catalog's columns to do so. This module must be evaluated before React is.
Object.assign(console, { timeStamp: undefined });
