export const statementRequests = {};

export type StatementResponses = Record<never, never>;
