import { defineScene } from '../support/scene';

defineScene('about', (device) => device.launchApp('/about'));
