/** The prefix of every mutation that responds with `{ ticket }`. `useBoardColumns` reads them. */
export const TICKET_MUTATION_KEY = ['ticket'];

export const ADVANCE_MUTATION_KEY = [...TICKET_MUTATION_KEY, 'advance'];
