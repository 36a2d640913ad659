import express from 'express';

export const createMealDbFake = () => ({ router: express.Router() });
