import express from 'express';

export const createRadioFake = () => ({ router: express.Router() });
