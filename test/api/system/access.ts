export const publicEndpoints = ['getHealth', 'getOpenApi'];
