/** The latest one-time code that the local sender wrote to the log for `address`. */
export const loggedCode = (lines, address) =>
  lines
    .findLast((line) => line.includes(`code for ${address}:`))
    ?.match(/: (\d{6})/)[1];
