// For each element React takes a stack trace and reads the clock. Jest would make each trace 100
// frames deep, and the preset's mock would record each reading.
Error.stackTraceLimit = 10;
performance.now = Date.now;
