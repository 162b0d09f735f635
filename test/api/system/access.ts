export const publicEndpoints = ['getLiveness', 'getHealth', 'getOpenApi'];
