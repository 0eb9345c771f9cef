// Runs the router, and so brings every screen.
import 'expo-router/entry';
