export * from './activity';
export * from './kinds';
