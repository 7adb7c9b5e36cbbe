// Metro compiles the stylesheet. Under Jest, classes draw nothing.
export {};
