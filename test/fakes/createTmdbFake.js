import express from 'express';

export const createTmdbFake = () => ({ router: express.Router() });
